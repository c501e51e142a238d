export const copyText = async (text: string): Promise<void> => navigator.clipboard.writeText(text);

export const shareText: ((message: string) => Promise<unknown>) | null =
  'share' in navigator ? (text) => navigator.share({ text }) : null;
