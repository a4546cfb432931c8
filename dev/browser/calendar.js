// TODO: implement.
export const browserCalendar = {};
