import dayjs from "dayjs";
import utc from "dayjs/plugin/utc";

dayjs.extend(utc);

/**
 * Returns the first billing-period boundary after `now`, in epoch ms. A boundary is `purchaseTime`
 * plus a positive multiple of `periodMonths` in UTC, clamped to the last day of a shorter month.
 */
export function getNextPeriodBoundary({ purchaseTime, periodMonths, now }) {
  const purchaseDate = dayjs.utc(purchaseTime);
  let monthCount = periodMonths;
  while (purchaseDate.add(monthCount, "month").valueOf() <= now) monthCount += periodMonths;
  return purchaseDate.add(monthCount, "month").valueOf();
}
