import type { Swimmer } from '../records/swimmer';
import type { TrainingSession } from '../records/trainingPlan';
import type { Subscription } from '../subscription';

export interface Refusal {
  error: { code: string; message: string; ids?: string[] };
}

export interface Account extends Subscription {
  id: string;
  email: string;
  createdAt: string;
}

/** `GET /auth/options` */
export interface SignInOptions {
  /** The name of the OpenID Connect provider, when the operator has set one. */
  socialProvider?: string;
}

/** `POST /auth/otp/request` */
export interface CodeSent {
  delivery: 'mail' | 'terminal';
}

/** `POST /auth/otp/verify`, and the last step of `POST /auth/social` */
export interface SignedIn {
  token: string;
  user: Account;
}

/** The first step of `POST /auth/social` */
export interface SocialLoginBegun {
  /** The provider's page, to open in the system browser. */
  url: string;
  /** Stays in the app, and is sent again with the code that the browser brings back. */
  secret: string;
}

/** `GET /swimmers`: the caller's own, and those shared with the caller. */
export interface SwimmerListing {
  swimmers: (Swimmer & { shared: boolean })[];
}

export interface Share {
  id: string;
  swimmerId: string;
  swimmerName: string;
  ownerId: string;
  ownerEmail: string;
  viewerEmail: string;
  status: 'pending' | 'active' | 'revoked';
  createdAt: string;
}

/** `GET /shares`: those the caller sent, and those addressed to the caller. */
export interface ShareList {
  shares: Share[];
}

/** A row of `POST /ocr`. A time that is unreadable or doubtful is null. */
export interface BoardRow {
  lane: number;
  name: string;
  timeMs: number | null;
}

export interface Tip {
  text: string;
  basedOnSwimIds: string[];
}

/** `POST /ai/tips`. `text` is all the tips, a paragraph each. */
export interface TipsReply {
  text: string;
  tips: Tip[];
  basedOnSwimIds: string[];
  createdAt: string;
}

/** `POST /plans/generate` */
export interface WeekReply {
  weekStart: string;
  sessions: TrainingSession[];
}
