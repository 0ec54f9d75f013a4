import { createTranslator } from '../../ui';

export const t = createTranslator({
  title: 'Records',
  emptyTitle: 'Your timeline',
  emptyMessage: 'Everything you record appears here, day by day.',
  recordOnHome: 'Record something',
  noMatchTitle: 'Nothing here',
  noMatchMessage: 'No record matches this filter and date.',
  showEverything: 'Show everything',
  filter: 'Kind of record',
  all: 'All',
  pickDay: 'Go to a day',
  loadEarlier: 'Load earlier records',
  upTo: '{{day}} and earlier',
  backToToday: 'Back to today',
  optionsFor: 'Options for {{title}}',
  edit: 'Edit',
  move: 'Move to another profile',
  delete: 'Delete',
  deleted: '{{title}} deleted',
  moved: '{{title}} moved to {{name}}',
  noDestination: 'There is no other profile for this yet. Add one under My, then Profiles.',
});
