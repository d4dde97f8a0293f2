import { defineAccessKeyTable } from '../access-keys/define-table.ts';

export const displayLinks = defineAccessKeyTable('display_links');
