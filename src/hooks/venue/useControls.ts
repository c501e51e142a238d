import { useMemo } from 'react';
import { useStore } from 'zustand';
import type { Visit } from '~/client/visit';
import { can } from '~/protocol/permissions';
import type { Control, HudRow, RowProps, VenueParts } from '~/src/types/hud';

export interface OpenPanel {
  row: HudRow;
  subject?: string;
}

export interface ShownRow {
  /** Its place in the table. */
  key: number;
  row: HudRow;
  props: RowProps;
  control: Control;
}

/** The rows that the user's standing allows. Every row's hook runs, so the table must never change. */
export function useControls(
  table: readonly HudRow[],
  parts: VenueParts & { visit: Visit },
  show: (panel: OpenPanel) => void,
): ShownRow[] {
  const standing = useStore(parts.visit.state, (state) => state.standing);
  const openable = useMemo(
    () => table.map((row) => ({ row, open: (subject?: string) => show({ row, subject }) })),
    [table, show],
  );
  return openable
    .map(({ row, open }, key) => {
      const props = { ...parts, open };
      return { key, row, props, control: row.useControl(props) };
    })
    .filter(({ row }) => !row.permission || can(standing, row.permission));
}
