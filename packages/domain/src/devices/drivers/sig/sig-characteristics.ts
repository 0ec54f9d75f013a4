import { expandUuid } from '../../bluetooth-uuid';

export const SIG = {
  dateTime: expandUuid('2A08'),
  currentTime: expandUuid('2A2B'),
  age: expandUuid('2A80'),
  birthDate: expandUuid('2A85'),
  sex: expandUuid('2A8C'),
  height: expandUuid('2A8E'),
  changeCounter: expandUuid('2A99'),
  composition: expandUuid('2A9C'),
  weight: expandUuid('2A9D'),
  userControl: expandUuid('2A9F'),
};
