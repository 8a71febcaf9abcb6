import { customType, pgTable, text } from 'drizzle-orm/pg-core';

const bytea = customType<{ data: Buffer }>({ dataType: () => 'bytea' });

export const images = pgTable('images', {
  name: text().primaryKey(),
  bytes: bytea().notNull(),
});
