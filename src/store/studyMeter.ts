/** Measures time on study screens, and holds it until a commit takes it. */
import type { Clock } from '../services';
import { studyIn, type TimeSlice } from '../study/studyTime';

export type Activity = 'practice' | 'quick' | 'mock' | 'reading';

export class StudyMeter {
  /** Set while a study screen is in the foreground. Its identity tells one screen's turn from the next one's. */
  turn: { activity: Activity } | undefined;
  private slices: TimeSlice[] = [];
  private touchedAt = 0;
  private countedTo = 0;

  constructor(private readonly clock: Clock) {}

  setTurn(turn: StudyMeter['turn']): void {
    this.touch();
    this.turn = turn;
  }

  touch(): void {
    this.count();
    this.touchedAt = this.countedTo;
  }

  /** The study time that is not saved yet. */
  unsaved(): TimeSlice[] {
    this.count();
    return this.slices;
  }

  markSaved(): void {
    this.slices = [];
  }

  private count(): void {
    const length = Math.round(this.clock.uptime()) - this.countedTo;
    if (this.turn) this.slices.push(...studyIn(this.clock.now() - length, length, this.countedTo - this.touchedAt));
    this.countedTo += length;
  }
}
