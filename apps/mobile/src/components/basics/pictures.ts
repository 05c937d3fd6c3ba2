import antenna from '../../../assets/pictures/antenna.svg';
import bell from '../../../assets/pictures/bell.svg';
import books from '../../../assets/pictures/books.svg';
import bull from '../../../assets/pictures/bull.svg';
import calendar from '../../../assets/pictures/calendar.svg';
import chart from '../../../assets/pictures/chart.svg';
import chat from '../../../assets/pictures/chat.svg';
import clipboard from '../../../assets/pictures/clipboard.svg';
import cow from '../../../assets/pictures/cow.svg';
import done from '../../../assets/pictures/done.svg';
import egg from '../../../assets/pictures/egg.svg';
import equipment from '../../../assets/pictures/equipment.svg';
import ewe from '../../../assets/pictures/ewe.svg';
import feed from '../../../assets/pictures/feed.svg';
import goat from '../../../assets/pictures/goat.svg';
import grain from '../../../assets/pictures/grain.svg';
import hen from '../../../assets/pictures/hen.svg';
import horse from '../../../assets/pictures/horse.svg';
import lock from '../../../assets/pictures/lock.svg';
import meat from '../../../assets/pictures/meat.svg';
import medicine from '../../../assets/pictures/medicine.svg';
import milk from '../../../assets/pictures/milk.svg';
import money from '../../../assets/pictures/money.svg';
import parcel from '../../../assets/pictures/parcel.svg';
import paws from '../../../assets/pictures/paws.svg';
import pill from '../../../assets/pictures/pill.svg';
import ram from '../../../assets/pictures/ram.svg';
import rooster from '../../../assets/pictures/rooster.svg';
import search from '../../../assets/pictures/search.svg';
import stethoscope from '../../../assets/pictures/stethoscope.svg';
import warning from '../../../assets/pictures/warning.svg';
import type { Tone } from '../../theme';

/** Fluent Emoji Flat (see assets/pictures/LICENSE.md), each with the tone of its tile. */
export const PICTURES = {
  antenna: { source: antenna, tone: 'info' },
  bell: { source: bell, tone: 'warning' },
  books: { source: books, tone: 'success' },
  bull: { source: bull, tone: 'primary' },
  calendar: { source: calendar, tone: 'info' },
  chart: { source: chart, tone: 'info' },
  chat: { source: chat, tone: 'info' },
  clipboard: { source: clipboard, tone: 'primary' },
  cow: { source: cow, tone: 'primary' },
  done: { source: done, tone: 'success' },
  egg: { source: egg, tone: 'warning' },
  equipment: { source: equipment, tone: 'primary' },
  ewe: { source: ewe, tone: 'success' },
  feed: { source: feed, tone: 'success' },
  goat: { source: goat, tone: 'info' },
  grain: { source: grain, tone: 'warning' },
  hen: { source: hen, tone: 'danger' },
  horse: { source: horse, tone: 'warning' },
  lock: { source: lock, tone: 'warning' },
  meat: { source: meat, tone: 'danger' },
  medicine: { source: medicine, tone: 'info' },
  milk: { source: milk, tone: 'info' },
  money: { source: money, tone: 'warning' },
  parcel: { source: parcel, tone: 'primary' },
  paws: { source: paws, tone: 'neutral' },
  pill: { source: pill, tone: 'danger' },
  ram: { source: ram, tone: 'success' },
  rooster: { source: rooster, tone: 'danger' },
  search: { source: search, tone: 'info' },
  stethoscope: { source: stethoscope, tone: 'info' },
  warning: { source: warning, tone: 'warning' },
} as const satisfies Record<string, { source: number; tone: Tone }>;

export type PictureName = keyof typeof PICTURES;

const SPECIES_PICTURES = {
  cattle: { female: 'cow', male: 'bull' },
  sheep: { female: 'ewe', male: 'ram' },
  goat: { female: 'goat', male: 'goat' },
  horse: { female: 'horse', male: 'horse' },
  poultry: { female: 'hen', male: 'rooster' },
  other: { female: 'paws', male: 'paws' },
} as const satisfies Record<string, Record<string, PictureName>>;

export function getSpeciesPicture(
  species: keyof typeof SPECIES_PICTURES,
  sex?: string | null,
): PictureName {
  return SPECIES_PICTURES[species][sex === 'male' ? 'male' : 'female'];
}
