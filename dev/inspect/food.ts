import { Command } from 'commander';

export const foodCommand = new Command('food');
