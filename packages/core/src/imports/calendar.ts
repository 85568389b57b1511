const DAY_MS = 86_400_000;

/** Calendar days in one user's time zone. A time is a day (2024-01-02) or an ISO instant. */
export class ImportCalendar {
  readonly now: string;
  private readonly format: Intl.DateTimeFormat;
  private readonly today: string;
  private readonly tomorrow: string;
  private readonly middays = new Map<string, string>();

  constructor(timeZone: string, now: Date) {
    // The Swedish short date is the ISO one.
    this.format = new Intl.DateTimeFormat('sv-SE', { timeZone });
    this.now = now.toISOString();
    this.today = this.format.format(now);
    this.tomorrow = this.format.format(now.getTime() + DAY_MS);
  }

  dayOf(time: string): string {
    return time.includes('T') ? this.format.format(new Date(time)) : time;
  }

  /** A service east of the user stamps tomorrow's date. Anything later is a mistake. */
  pastDayOf(time: string): string | null {
    const day = this.dayOf(time);
    if (day > this.tomorrow) return null;
    return day > this.today ? this.today : day;
  }

  /** An instant within the day that is not in the future. */
  instantOf(time: string): string {
    const instant = time.includes('T') ? time : this.middayOf(time);
    return instant < this.now ? instant : this.now;
  }

  private middayOf(day: string): string {
    let midday = this.middays.get(day);
    if (!midday) {
      midday = `${day}T12:00:00.000Z`;
      // Twelve hours east of Greenwich and beyond, that is already the next day.
      if (this.dayOf(midday) > day) midday = `${day}T00:00:00.000Z`;
      this.middays.set(day, midday);
    }
    return midday;
  }
}
