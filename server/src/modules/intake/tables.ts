import { defineAccessKeyTable } from '../access-keys/define-table.ts';

export const intakeKeys = defineAccessKeyTable('intake_keys');
