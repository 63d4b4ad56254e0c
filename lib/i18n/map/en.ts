import type { tr } from "./tr";

export const en: typeof tr = {
  views: { map: "Map", list: "List" },
  kinds: { branch: "Branch", atm: "ATM" },
  filters: { openNow: "Open now", depositAtm: "Deposit ATMs", branch: "Branches" },
  city: "City",
  nearMe: "Near me",
  locate: "Use my location",
  locationDenied:
    "Location access is off, so we are showing your chosen city. Allow it to see what is nearest to you.",
  locationUnavailable:
    "We could not find your location. Turn on location services or choose a city.",
  nearestToYou: "Nearest to you",
  nearestToCity: "Nearest to the centre · {{city}}",
  cluster: "{{locationCount}} branches and ATMs, zoom in",
  alwaysOpen: "Open 24/7",
  openUntil: "Open · Closes {{time}}",
  closedUntil: "Closed · Opens {{time}}",
  closed: "Closed",
  everyDay: "24 hours, every day",
  weekdays: "Weekdays {{hours}}",
  closedDays: "Closed on weekends and public holidays; a half day on holiday eves.",
  deposit: "Deposits",
  withdrawAndDeposit: "Withdrawals and deposits",
  withdrawOnly: "Withdrawals only",
  directions: "Get directions",
  noMapApp: "No map app could be opened. Make sure one is installed on your phone.",
  emptyTitle: "Nothing matches these filters",
  clearFilters: "Clear filters",
  errors: {},
};
