import { median } from 'es-toolkit';

import { UNIT_SYMBOL, type Asset } from './asset';
import { fullToFull, isBelievable, RATE_SYMBOL, together } from './consumption';
import { usableReading, type Fill } from './fills';

/** A tank takes a little more than its rated size, up the filler neck. */
const TANK_TOLERANCE = 1.05;
/** Less than this is a top-up after the pump clicked off early. */
const REAL_FILL_LITRES = 10;
const REAL_FILL_SHARE = 0.25;
const RECENT_INTERVALS = 3;
const USUAL_INTERVALS = { least: 5, most: 10 };
const HIGH_FACTOR = 1.5;

/** How many earlier fills `suspicionOf` needs to see. */
export const SUSPICION_LOOKBACK = 40;

type Subject = Pick<Asset, 'code' | 'meterUnit' | 'tankLitres'>;

export interface Suspicion {
  title: string;
  description: string;
}

const { format: figure } = new Intl.NumberFormat('en', { maximumFractionDigits: 1 });

function overTank({ code, tankLitres }: Subject, { litres }: Fill): Suspicion | null {
  if (tankLitres === null || litres <= tankLitres * TANK_TOLERANCE) return null;
  return {
    title: 'More fuel than the tank holds',
    description:
      `${figure(litres)} L was logged for ${code}, but its tank holds ${figure(tankLitres)} L. ` +
      `That is ${figure(litres - tankLitres)} L too much.`,
  };
}

function standingStill({ code, meterUnit }: Subject, fill: Fill, earlier: Fill[]): Suspicion | null {
  const reading = usableReading(fill, meterUnit);
  const lastFull = earlier.findLast((other) => other.isFullTank && usableReading(other, meterUnit) !== null);
  if (reading === null || lastFull?.meterReading !== reading) return null;
  const usualFill = median(earlier.map((other) => other.litres));
  if (fill.litres < Math.max(REAL_FILL_LITRES, usualFill * REAL_FILL_SHARE)) return null;
  return {
    title: 'Fuel added with no meter movement',
    description:
      `${code} was filled to full at ${figure(reading)} ${UNIT_SYMBOL[meterUnit]}. ` +
      `It then took another ${figure(fill.litres)} L at the same reading, ` +
      `after 0 ${UNIT_SYMBOL[meterUnit]} of use.`,
  };
}

function highRun(fills: Fill[], { meterUnit }: Subject) {
  const all = fullToFull(fills, meterUnit);
  const typical = median(all.map((interval) => interval.rate));
  // A reading typed far too high invents distance, which would hide any amount of fuel.
  const intervals = all.filter(({ rate }) => rate > typical || isBelievable(rate, typical));
  const before = intervals.slice(0, -RECENT_INTERVALS).slice(-USUAL_INTERVALS.most);
  if (before.length < USUAL_INTERVALS.least) return null;

  const usual = median(before.map((interval) => interval.rate));
  const recent = intervals.slice(-RECENT_INTERVALS);
  const run = together(recent, meterUnit);
  // The median keeps one odd fill from passing as a sustained rise.
  const sustained = Math.min(run.rate, median(recent.map((interval) => interval.rate)));
  return sustained > usual * HIGH_FACTOR ? { ...run, usual } : null;
}

function sustainedHigh(asset: Subject, fill: Fill, earlier: Fill[]): Suspicion | null {
  const run = highRun([...earlier, fill], asset);
  if (!run || highRun(earlier, asset)) return null;
  const rateUnit = RATE_SYMBOL[asset.meterUnit];
  return {
    title: 'Consumption far above normal',
    description:
      `Over its last ${RECENT_INTERVALS} full tanks ${asset.code} took ${figure(run.litres)} L for ` +
      `${figure(run.usage)} ${UNIT_SYMBOL[asset.meterUnit]}, which is ${figure(run.rate)} ${rateUnit}. ` +
      `It usually takes ${figure(run.usual)} ${rateUnit}, so this is ${figure(run.rate / run.usual)} times as much.`,
  };
}

/** `earlier` are the asset's fills before this one, oldest first. */
export const suspicionOf = (asset: Subject, fill: Fill, earlier: Fill[]) =>
  overTank(asset, fill) ?? standingStill(asset, fill, earlier) ?? sustainedHigh(asset, fill, earlier);
