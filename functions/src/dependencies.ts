import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';
import type { TurnSettings } from './calls/iceServers';
import type { Clock } from './ports/clock';
import type { FaqMatcher } from './ports/faqMatcher';
import type { FlightSource } from './ports/flightSource';
import type { MediaStore } from './ports/mediaStore';
import type { PlatformGateway } from './ports/platformGateway';
import type { PushGateway } from './ports/pushGateway';
import type { SpeechRecognizer } from './ports/speechRecognizer';
import type { TaskScheduler } from './ports/taskScheduler';
import type { TextRecognizer } from './ports/textRecognizer';

/** Everything outside the functions' own code. An entry point or a test supplies it. */
export interface Dependencies {
  auth: Auth;
  clock: Clock;
  faqMatcher: FaqMatcher;
  firestore: Firestore;
  /** Null where flight search is not set up. */
  flightSource: FlightSource | null;
  mediaStore: MediaStore;
  /** The secret with which the platform signs its requests. */
  platformApiSecret: string;
  platformGateway: PlatformGateway;
  pushGateway: PushGateway;
  /** Null if the deployment has no speech model. */
  speechRecognizer: SpeechRecognizer | null;
  taskScheduler: TaskScheduler;
  textRecognizer: TextRecognizer;
  /** Without it, a call connects only if the phone can reach the platform's peer directly. */
  turn?: TurnSettings;
}

/** The context of any work that is done for one business. */
export interface BusinessContext extends Dependencies {
  businessId: string;
}
