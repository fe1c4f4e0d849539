export { generateBestSchedule } from './bestSchedule';
export { generateCalendar } from './calendar';
export { generateDayAndNight } from './dayAndNight';
export { generateElapsedTime } from './elapsedTime';
export { generateHoursMinutesSeconds } from './hoursMinutesSeconds';
export { generateQuarterPastAndTo } from './quarterPastAndTo';
export {
  generateOclock,
  generateReadHalfHour,
  generateReadFiveMinutes,
} from './readTheClock';
export { generateSetTheClock, generateTimeToTheMinute } from './setTheClock';
export { generateStartAndEndTimes } from './startAndEndTimes';
export { generateTwentyFourHourTime } from './twentyFourHourTime';
