export interface Option<Value extends string = string> {
  value: Value;
  label: string;
}

/** What every input takes, so that FormField can drive any of them. */
export interface InputProps {
  label: string;
  value: string;
  onChange: (value: string) => void;
  error?: string;
  hint?: string;
}

export interface SelectProps extends InputProps {
  options: readonly Option[];
}

/** Something that a button starts and the server may refuse. */
export interface Action<Input = void> {
  run: (input: Input) => void;
  busy: boolean;
  error: string | null;
}

/** An action as its owner holds it. */
export interface OwnAction<Input = void> extends Action<Input> {
  /** What `error` puts into words, for `failureCode` and `mayPass`. */
  cause: unknown;
  /** Takes the error away. It keeps its identity, so an effect can depend on it. */
  clear: () => void;
}
