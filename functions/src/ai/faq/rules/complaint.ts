import { compilePhrases, joinAlternatives, skipWords } from '../text/patterns';
import type { Sentence } from '../text/splitSentences';

const DISSATISFACTION =
  joinAlternatives(`complain\\w*, dis+ap+oint\\w*, unac+eptable, rude\\w*, (?:terrible|awful)(?!(?: \\w+)? allerg),
  horrible, disgust\\w*, disgrace\\w*, appal+\\w*, worst, ridiculous, furious, angry, upset, annoyed,
  unhappy, frustrat\\w*, unprofessional, useless, rubbish, pathetic, outrageous, shocking, scam\\w*,
  fraud\\w*, cheated, rip(?:ped)? (?:me )?off, ripoff, fuck\\w*, shit\\w*, crap, wtf, sucks, fed up,
  never again, took forever, a mess, too expensive, waste of, a joke$, a nightmare, overpriced, solicitor, lawyer, trading standards,
  not (?:\\w+ )?(?:happy|satisfied|impressed|acceptable|good enough|what i (?:ordered|wanted)),
  (?:poor|bad) (?:service|quality|experience|job|review)`);

const DEFECT =
  joinAlternatives(`broken, broke, damaged, faulty, defective, cracked, scratched, torn, ripped,
  leaking, leaked, stained, dirty, filthy, mou?ldy, stale, cold, burnt, raw, dead, died, wilt\\w+,
  crushed, smashed, ruined, missing, wrong, incorrect, declined, rejected, blocked, locked, expired,
  down, slow, late, delayed, overdue, uneven, a hole, falling (?:off|out|apart), fell (?:off|out|apart),
  stopped working, not (?:\\w+ )?work(?:ing|ed)?, out of order`);

const PURCHASE = joinAlternatives(
  `order, parcel, package, delivery, refund, voucher, card, code, payment`,
);
const TRANSACTION =
  joinAlternatives(`arrived, came, delivered, received, bought, ordered, turned up,
  you (?:fixed|repaired|sold|sent|fitted|replaced|did|made|serviced)`);

const COMPLAINT = compilePhrases([
  DISSATISFACTION,
  // A defect is a complaint only if it concerns the shop: "my screen is cracked" is an enquiry.
  `(?:^the(?!.* my )|your|(?:my|the) ${PURCHASE})${skipWords(4)}(?:is|are|was|were|has|have|does|did|keeps?|got)(?:${skipWords(3)})${DEFECT}(?! night| opening)`,
  `(?<!be )${TRANSACTION}(?: (?!do |can )\\w+){0,7} ${DEFECT}`,
  `(?:wifi|website|link|code|voucher|card machine|app)${skipWords(1)}(?:not work(?:ing)?|down|broken)`,
  `(?:sent|gave|given|got|received|delivered|brought)${skipWords(2)}wrong`,
  `overcharged|double charged|short ?changed|(?<!be )(?:charged|billed|paid|taken|came out)${skipWords(4)}(?:twice|double|too much|extra|two times)|you${skipWords(4)}charged`,
  `(?:never|(?:has|have|did|still) not)${skipWords(1)}${joinAlternatives('arrived?, came, come, show(?:ed)? up, turn(?:ed)? up, received?, delivered, refunded, replied, heard (?!of)\\w+')}(?! before)`,
  `still (?:waiting|no|nothing)|been waiting|(?:i|we) waited|kept (?:me|us) waiting|had to wait`,
  `(?:no one|nobody) (?:\\w+ )?(?:answer|repl|pick|came|help|call|show|turn)\\w*`,
  `made (?:me|us|my \\w+) (?:ill|sick)|food poisoning|had an? (?:allergic )?(?:reaction|rash)|(?:got|was|been) (?:sick|ill|hurt|injured|bitten|clamped|towed|fined)|bit (?:me|my)|(?:i|we) (?:slipped|tripped)`,
  `found (?:a|an|some) (?:hair|fly|bug|insect|piece)|parking (?:ticket|fine)`,
  `you (?:were (?:closed|shut|late)|ruined|broke|damaged|scratched|lost|forgot|lied|ignored|refused|messed|cancelled)`,
  `(?:i|we) (?:want|demand|expect) (?:a (?:full )?refund|(?:my|our) money back|compensation)`,
  `why (?:is|are|was|were|did|has|have|do)${skipWords(4)}(?:so|not|still|never)`,
]);

/** A condition and the rest of its sentence: "what if it arrives broken" reports nothing. */
const HYPOTHETICAL = /\b(?:(?<!(?:wondering|know|ask|check|see) )if|in case)\b.*/;

/** Returns sentenceText without its hypothetical clause. */
export function removeHypothetical(sentenceText: string): string {
  return sentenceText.replace(HYPOTHETICAL, '');
}

/** Returns true if sentence expresses dissatisfaction or reports a fault of the shop. */
export function isComplaint(sentence: Sentence): boolean {
  return COMPLAINT.test(removeHypothetical(sentence.text));
}
