import type { ColumnDefinitionBuilder } from 'kysely';

type Rule = (column: ColumnDefinitionBuilder) => ColumnDefinitionBuilder;

// Landed migrations use these, so they never change either.
export const key: Rule = (column) => column.primaryKey().notNull();
export const required: Rule = (column) => column.notNull();
export const offByDefault: Rule = (column) => column.notNull().defaultTo(0);
export const ownedBy =
  (parent: string): Rule =>
  (column) =>
    column.notNull().references(parent).onDelete('cascade');
export const outlives =
  (parent: string): Rule =>
  (column) =>
    column.references(parent).onDelete('set null');
