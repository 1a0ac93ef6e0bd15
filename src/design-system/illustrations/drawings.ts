import { fillCircle, fillPath, fillRect, fillSparkle, strokePath, type Shape } from './shapes';

const page = fillRect('paper', 44, 30, 72, 98, 12);
const checkSeal = [fillCircle('ink', 114, 110, 21), strokePath('white', 'M105 110l7 7l12-13', 5)];

/** The shapes of each illustration, from back to front. */
export const drawings = {
  conversations: [
    fillRect('paper', 16, 44, 94, 44, 16),
    strokePath('line', 'M33 60h50M33 73h30'),
    fillRect('ink', 62, 80, 82, 40, 16),
    strokePath('white', 'M90 100h.1M103 100h.1M116 100h.1', 8),
    fillSparkle(132, 44),
  ],
  search: [
    page,
    strokePath('line', 'M58 50h44M58 64h28M58 78h14'),
    strokePath('ink', 'M118 110l17 17', 11),
    fillCircle('ink', 100, 92, 27),
    fillCircle('paper', 100, 92, 19),
    strokePath('gold', 'M89 91a12 12 0 0 1 10-10', 4),
    fillSparkle(30, 48),
  ],
  team: [
    fillCircle('paper', 43, 68, 13),
    fillRect('paper', 20, 86, 46, 30, 14),
    fillCircle('gold', 117, 68, 13),
    fillRect('gold', 94, 86, 46, 30, 14),
    fillCircle('ink', 80, 60, 18),
    fillRect('ink', 48, 84, 64, 42, 20),
  ],
  notices: [
    fillRect('ink', 48, 88, 17, 38, 8),
    fillPath('paper', 'M58 64l46-24q8-3 8 5v68q0 8-8 5l-46-22z'),
    fillRect('ink', 28, 62, 38, 36, 12),
    strokePath('line', 'M80 73l18-7M80 87l18 6', 5),
    strokePath('gold', 'M125 60l11-8M128 79h14M125 98l11 8'),
  ],
  scan: [
    fillRect('paper', 50, 38, 60, 84, 10),
    strokePath('line', 'M62 54h36M62 66h22M62 95h36M62 107h26'),
    strokePath(
      'ink',
      'M34 48v-12q0-10 10-10h10M106 26h10q10 0 10 10v12M126 112v12q0 10-10 10h-10M54 134h-10q-10 0-10-10v-12',
    ),
    strokePath('gold', 'M28 80h104'),
  ],
  minutes: [
    page,
    strokePath('line', 'M58 50h44M58 64h28'),
    fillRect('ink', 26, 80, 108, 38, 19),
    strokePath('white', 'M47 96v6M58 91v16M69 94v10M80 89v20M91 95v8M102 92v14M113 97v4', 4),
    fillSparkle(130, 44),
  ],
  document: [
    page,
    strokePath('ink', 'M57 54q5-12 9 0t9 0t9 0t9 0t9 0', 4),
    strokePath('line', 'M58 76h44M58 90h34M58 104h22'),
    strokePath('gold', 'M132 70l-26 36', 14),
    fillPath('ink', 'M99 103l12 9l-16 10z'),
  ],
  receipts: [
    fillPath(
      'paper',
      'M56 30h48q12 0 12 12v90l-12-8l-12 8l-12-8l-12 8l-12-8l-12 8v-90q0-12 12-12z',
    ),
    strokePath('line', 'M58 52h26M98 52h4M58 67h20M98 67h4M58 82h28'),
    strokePath('ink', 'M58 104h28', 7),
    fillCircle('gold', 118, 104, 20),
    strokePath('white', 'M118 96v16M110 104h16', 5),
  ],
  bookings: [
    fillRect('paper', 32, 40, 96, 88, 14),
    fillPath('ink', 'M46 40h68q14 0 14 14v12h-96v-12q0-14 14-14z'),
    strokePath('gold', 'M56 32v16M104 32v16', 7),
    strokePath('line', 'M52 86h.1M71 86h.1M90 86h.1M109 86h.1M52 108h.1M71 108h.1', 10),
    fillCircle('gold', 91, 108, 9),
  ],
  stock: [
    fillRect('paper', 28, 82, 50, 44, 8),
    fillRect('ink', 82, 82, 50, 44, 8),
    fillRect('gold', 55, 34, 50, 44, 8),
    strokePath('line', 'M53 86v9M38 115h12'),
    strokePath('white', 'M80 38v9M107 86v9M92 115h12'),
  ],
  approvals: [
    fillPath('paper', 'M80 26q20 14 42 15v38q0 38-42 55q-42-17-42-55v-38q22-1 42-15z'),
    fillCircle('ink', 80, 78, 25),
    strokePath('white', 'M69 78l8 8l15-16'),
    fillSparkle(132, 112),
  ],
  flights: [
    fillRect('paper', 18, 98, 56, 22, 11),
    fillCircle('paper', 44, 98, 14),
    fillRect('paper', 98, 96, 44, 18, 9),
    fillCircle('gold', 50, 46, 14),
    fillPath(
      'ink',
      'M124 40q6 6-2 14l-16 16l8 40l-8 8l-17-33l-14 13l1 14l-6 6l-8-16l-16-8l6-6l14 1l13-14l-33-17l8-8l40 8l16-16q8-8 14-2z',
    ),
  ],
  tasks: [
    fillRect('paper', 32, 42, 96, 66, 10),
    strokePath('line', 'M62 62h48M62 76h36M62 90h22'),
    strokePath('gold', 'M48 62h.1M48 76h.1M48 90h.1', 8),
    fillRect('line', 20, 110, 112, 9, 4),
    ...checkSeal,
  ],
  offline: [
    fillPath('paper', 'M48 110a24 24 0 0 1-2-48a34 34 0 0 1 66-2a25 25 0 0 1 0 50z'),
    strokePath('line', 'M60 76q19-16 38 0M69 87q10-8 20 0M79 98h.1'),
    strokePath('ink', 'M44 34l76 92', 8),
    fillSparkle(130, 40),
  ],
  error: [
    fillRect('paper', 28, 38, 100, 78, 14),
    strokePath('line', 'M44 54h.1M55 54h.1M44 76h44M44 90h28'),
    fillPath('gold', 'M101 76q7-11 14 0l25 44q5 12-8 12h-48q-13 0-8-12z'),
    strokePath('ink', 'M108 93v14M108 120h.1', 7),
  ],
  locked: [
    strokePath('ink', 'M60 72v-16a20 20 0 0 1 40 0v16', 10),
    fillRect('paper', 40, 68, 80, 60, 16),
    fillCircle('ink', 80, 92, 9),
    strokePath('ink', 'M80 96v14', 7),
    fillSparkle(130, 50),
  ],
  camera: [
    fillRect('ink', 58, 38, 44, 26, 9),
    fillRect('ink', 28, 50, 104, 72, 18),
    fillCircle('white', 80, 86, 24),
    fillCircle('ink', 80, 86, 15),
    fillCircle('gold', 116, 66, 5),
    fillSparkle(134, 34),
  ],
  microphone: [
    strokePath('ink', 'M48 78a32 32 0 0 0 64 0M80 112v16M64 130h32'),
    fillRect('ink', 62, 30, 36, 66, 18),
    strokePath('white', 'M74 52h12M74 64h12', 4),
    strokePath('gold', 'M126 54q8 14 0 28M34 54q-8 14 0 28'),
  ],
  notifications: [
    fillCircle('gold', 80, 116, 13),
    fillPath(
      'ink',
      'M80 34q32 0 32 36q0 20 10 32q5 10-6 10h-72q-11 0-6-10q10-12 10-32q0-36 32-36z',
    ),
    strokePath('white', 'M62 68q0-16 12-19', 4),
    fillCircle('paper', 108, 44, 15),
    fillCircle('gold', 108, 44, 10),
  ],
} satisfies Record<string, Shape[]>;
