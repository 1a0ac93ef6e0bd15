import type { Topic } from './topic';

/** Messages that mention an everyday topic but that no general FAQ answers. */
export const UNANSWERABLE_TOPICS: Topic[] = [
  {
    id: 'own_order',
    keywords: '',
    examples: [
      'Has my order been sent yet?',
      'Is my repair finished?',
      'Did you get my booking?',
      'When is my appointment?',
      'Can you check on my order?',
      'Has my payment gone through?',
      'I need to change what I ordered',
      'Any update on my refund?',
      'How much is left on my gift card?',
    ],
  },
  {
    id: 'lost_property',
    keywords: 'lost left forgot umbrella wallet keys',
    examples: [
      'I think I left my bag in your shop',
      'Has anyone handed in a phone?',
      'Did you find my keys?',
      'I lost my jacket there',
    ],
  },
  {
    id: 'staff_schedule',
    keywords: '',
    examples: [
      'Is Anna in today?',
      'Which days does Tom work?',
      'Who is working tomorrow?',
      'Who did my treatment last time?',
    ],
  },
  {
    id: 'shop_history',
    keywords: 'owner founded established history',
    examples: [
      'How long have you been in business?',
      'When was the shop founded?',
      'Who is the owner?',
      'What year did you open?',
      'Are you opening a second shop?',
    ],
  },
  {
    id: 'crowding',
    keywords: 'busy queue quiet crowded',
    examples: [
      'Is it busy right now?',
      'How long is the queue at the moment?',
      'When is it quietest?',
      'Are there any free tables at the moment?',
    ],
  },
  {
    id: 'other_businesses',
    keywords: 'nearest pharmacy supermarket bank atm hotel museum library cinema',
    examples: [
      'Where is the nearest cash machine?',
      'Is the pharmacy across the road open?',
      'Can you recommend a hotel nearby?',
      'What time does the supermarket close?',
      'Is there a good restaurant around there?',
    ],
  },
  {
    id: 'account',
    keywords: 'password login account username unsubscribe',
    examples: [
      'I cannot log in',
      'How do I reset my password?',
      'Delete my account',
      'Take me off your mailing list',
      'How do I update my details?',
    ],
  },
  {
    id: 'advice',
    keywords: 'recommend suggest advice recipe',
    examples: [
      'What would you recommend?',
      'Which one is best for me?',
      'Can you give me the recipe?',
      'What should I get my wife?',
      'What is your most popular item?',
      'Which style would suit me?',
    ],
  },
  {
    id: 'other_goods',
    keywords: 'sell stock',
    examples: [
      'Do you sell batteries?',
      'Do you have this in blue?',
      'Do you sell hats?',
      'Is this one in stock?',
      'Do you stock candles?',
      'Do you sell accessories?',
    ],
  },
  {
    id: 'partnerships',
    keywords: 'sponsor donate donation charity collaboration influencer marketing',
    examples: [
      'Would you sponsor our team?',
      'Can you donate a raffle prize?',
      'I would like to collaborate with you',
      'We offer marketing services for your business',
      'Can I put up a poster?',
    ],
  },
  {
    id: 'small_talk',
    keywords: 'weather joke football news',
    examples: [
      'What is the weather like?',
      'Tell me a joke',
      'What time is it?',
      'What day is it today?',
      'Who won the game?',
      'I have a question',
    ],
  },
];
