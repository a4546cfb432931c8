export const COURSE_LINK = { path: '/console/course', label: 'Holes & flyovers' };
