import { remembered } from '@lookbook/core/remembered';
import i18next, { type TFunction } from 'i18next';
import { formatNumber } from '#/format/numbers';
import board from './en/board.json';
import capture from './en/capture.json';
import clients from './en/clients.json';
import days from './en/days.json';
import history from './en/history.json';
import insights from './en/insights.json';
import lookbook from './en/lookbook.json';
import lookDetail from './en/lookDetail.json';
import merging from './en/merging.json';
import photos from './en/photos.json';
import pieces from './en/pieces.json';
import platformSignIn from './en/platformSignIn.json';
import settings from './en/settings.json';
import shared from './en/shared.json';
import stylist from './en/stylist.json';
import sync from './en/sync.json';
import threads from './en/threads.json';
import weather from './en/weather.json';
import welcome from './en/welcome.json';

const en = {
  ...shared,
  board,
  capture,
  clients,
  days,
  history,
  insights,
  lookDetail,
  lookbook,
  merging,
  photos,
  pieces,
  platformSignIn,
  settings,
  stylist,
  sync,
  threads,
  weather,
  welcome,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

const RIGHT_TO_LEFT = /[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC]/;

/** An Arabic or Hebrew name would otherwise turn the sentence around it right to left. */
const isolate = (value: string) =>
  RIGHT_TO_LEFT.test(value) ? `\u200E\u2068${value}\u2069` : value;

void i18next.init({
  lng: 'en',
  resources: { en: { translation: en } },
  initAsync: false,
  // In place of HTML escaping: React renders text as text.
  interpolation: { escape: isolate },
});

i18next.services.formatter?.add('number', formatNumber);

const translate = i18next.t as (key: string, options?: object) => string;
/** A screen asks for dozens of fixed texts at each render, and i18next is slow to find one. */
const fixedText = remembered(key => translate(key));

/** The language is chosen at start, so no component needs to watch it. */
export const t = ((key: string, options?: object) =>
  options ? translate(key, options) : fixedText(key)) as TFunction;
