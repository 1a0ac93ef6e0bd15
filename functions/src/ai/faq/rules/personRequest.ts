import { findCorrection } from '../text/findCorrection';
import { compilePhrases, joinAlternatives, skipWords } from '../text/patterns';
import type { Sentence } from '../text/splitSentences';

const SPELLING_TARGETS = `speak talk chat contact connect transfer human person someone somebody
  anyone agent operator manager assistant representative supervisor customer with`.split(/\s+/);

/** Real words that are one edit from an entry of SPELLING_TARGETS. */
const KNOWN_WORDS = new Set([
  ...SPELLING_TARGETS,
  ...`steak sneak peak spear speck walk tall tale tank tack task talc stalk what that coat cat hat
  chap chai char cheat chart chant contract content manage managed manger wish width witch wit
  humane urgent`.split(/\s+/),
]);

/** Returns normalizedText with misspelt and run-together words of a request corrected. */
function correctRequestSpelling(normalizedText: string): string {
  const separated = normalizedText
    .replace(
      /\b(to|a|an|with|live|real)(talk|speak|chat|contact|agent|person|human|operator|someone|live)\b/g,
      '$1 $2',
    )
    .replace(/\b(talk|speak|chat|contact)(to|with|an?)\b/g, '$1 $2')
    .replace(/\b(?:sum|some) ?(?:one|body|1)\b/g, 'someone');
  return separated.replace(/\w{3,}/g, word =>
    KNOWN_WORDS.has(word) ? word : findCorrection(word, SPELLING_TARGETS),
  );
}

const STAFF =
  joinAlternatives(`humans?(?! hair| consumption| grade| food), (?<!estate |travel |cleaning )agents?,
  operators?, representatives?, reps?, managers?, management, supervisors?, owner, boss, staff(?! discount),
  employees?, assistants?, advis[eo]rs?, colleagues?, receptionist, customer (?:service|support|care)s?`);
const PERSON =
  joinAlternatives(`${STAFF}, (?<!in |per )persons?, people, someone, somebody, anyone, team,
  support, whoever, one of you`);
const SPECIALIST = joinAlternatives(
  'stylist, barber, florist, chef, baker, mechanic, technician, therapist',
);
const BOT = joinAlternatives(`bots?, robots?(?! toy| vacuum), chatbots?, ai, (?:a|this) machine,
  (?:automated|automatic|auto|canned) (?:reply|replies|messages?|responses?|answers?|system)`);
const TALK = joinAlternatives(
  `speak, speaking, talk, talking, chat, chatting, a word, communicate`,
);
const WANT =
  joinAlternatives(`want, need, prefer, would like, rather, demand, get me, give me, find me,
  (?:can|could|may) i (?:get|have|see)`);
const ADJECTIVES = `(?:${joinAlternatives('a, an, the, your, some, real, actual, live, proper, damn, goddamn, bloody')} )*`;
const ASSIST =
  joinAlternatives(`help, assist, call, ring, phone, contact, reply, respond, answer, get back,
  get in touch, look into, message, text, email, sort, explain, take over, deal with, check`);

const REQUEST = compilePhrases([
  `${TALK}${skipWords(4)}(?:${PERSON}|${SPECIALIST})`,
  `(?:a|an|to|any) (?:human(?! hair| consumption| grade| food)|agent|operator|representative)s?`,
  `(?:can|could|may|let me|want to|need to|like to|have to|who do|who should)${skipWords(2)}${TALK} (?:to|with)(?! my)`,
  `${joinAlternatives('contact, contacting, reach, hold of, in touch with, through to, deal with, hear from')}${skipWords(3)}${PERSON}`,
  `discuss${skipWords(5)}with ${ADJECTIVES}${PERSON}`,
  `${joinAlternatives('connect, transfer, put, pass, hand, forward, switch, direct, redirect')}${skipWords(3)}(?:to|with)${skipWords(2)}${PERSON}`,
  `transfer${skipWords(3)}${STAFF}`,
  `(?:get|fetch|put|bring in|ask|tell|message for|contacted by) ${ADJECTIVES}(?:${STAFF}|person|member of staff|one of your \\w+)(?! to (?:cut|do|fix))`,
  `(?:get|fetch|put) someone(?: on| for me| please|$)|(?:call|phone|ring) someone|someone i can (?:call|phone|ring|ask)`,
  `^(?:please |just let )?${ADJECTIVES}${PERSON} (?:please )?${ASSIST}|(?:${STAFF}|person) (?:needed|required)`,
  `be transferred|transfer me|put me through|escalate|live (?:chat|support|help)|who else can i ask|in charge`,
  `(?<!you )${WANT} ${ADJECTIVES}(?:${STAFF}|person|member of staff|help from ${ADJECTIVES}${PERSON})`,
  `${WANT} someone(?: who| that| real| from| please|$)`,
  `(?:real|actual|live|living|proper) (?:${STAFF}|person|people)|human (?:being|help|support)`,
  `(?:can|could|will|would|have|get|ask|tell|need|want|please)${skipWords(3)}${PERSON}(?: \\w+){0,2} ${ASSIST}(?! in\\b)`,
  `(?:have|get|ask|tell) \\w+(?: \\w+)? (?:to )?(?:message|text|email|contact) me`,
  `(?:call|ring|phone) (?:me|us)|give (?:me|us) a (?:call|ring|bell)|a call ?back`,
  `(?:is|are|any)${skipWords(2)}${PERSON} (?:there|here|around|available|online|reading|free|i can (?:talk|speak|ask))(?! (?:on|at|after|before|to (?:fix|cut|do)))`,
  `^(?:hello |hi |hey )?(?:anyone|someone) (?:there|here|about)`,
  `is ${ADJECTIVES}(?:manager|owner|boss|supervisor) (?:in|about)`,
  `^(?:please |just |hi |hello |no )?${ADJECTIVES}(?:(?:${STAFF}|person|someone|anyone) ?)+(?: please| now| thanks| asap| needed)*$`,
  `(?:${STAFF}|person) please`,
  `(?:no|not|stop|enough|hate|sick of|tired of|fed up with|stupid|useless|turn off)${skipWords(5)}${BOT}`,
  `(?:are you|is this|am i \\w+ to) ${ADJECTIVES}(?:${BOT}|human|person|real$|automated)`,
  `(?:you are|this is) not (?:helping|helpful|understanding|listening|answering)|you do not understand`,
  `not what i asked`,
]);

/** Phrases that decline a person, or report an earlier conversation with one. */
const NON_REQUEST = compilePhrases(
  [
    `(?:no need|(?<!why )do not (?:need|want|have|wish)|not (?:asking|looking)|rather not|without(?: having)?)(?: to| for)?(?: ${TALK}| contact| bother| call)?(?: to| with)? ${ADJECTIVES}(?:${PERSON})(?: to \\w+(?: me)?)?`,
    `(?:do not|no need to|never) (?:call|ring|phone|transfer) (?:me|us)`,
    `no ${PERSON} (?:needed|necessary|required)`,
    `(?:i will|was|were|nice|lovely|after) ${TALK} (?:to|with) ${ADJECTIVES}\\w+`,
    `(?:will|do|does) (?:you|someone|the driver) (?:call|ring|phone) me (?:when|before|if|once)`,
  ],
  'g',
);

/** Returns true if sentence asks for a member of staff, directly or by rejecting the AI. */
export function isPersonRequest(sentence: Sentence): boolean {
  return REQUEST.test(correctRequestSpelling(sentence.text).replace(NON_REQUEST, '_'));
}
