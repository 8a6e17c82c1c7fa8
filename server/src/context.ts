import type { Db } from './db/database';
import type { SendMail } from './mail';
import type { Settings } from './settings';

/** What routes need of the world. */
export interface Context {
  db: Db;
  settings: Settings;
  /** Absent when SMTP is not set up. */
  sendMail?: SendMail;
  now(): number;
  /** Writes a line to the operator's terminal. */
  print(line: string): void;
}
