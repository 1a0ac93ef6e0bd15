import type { Topic } from './topic';

/** Products, food and drink. */
export const PRODUCT_TOPICS: Topic[] = [
  {
    id: 'vegan',
    keywords: 'vegan plantbased plant',
    examples: [
      'Do you have anything vegan?',
      'Is there vegan food?',
      'Are there plant-based options?',
      'I am vegan, is there something for me?',
      'Do you cater for vegans?',
      'Anything without animal products?',
      'Which items are suitable for vegans?',
      'Do you have anything with no meat, eggs or dairy?',
    ],
  },
  {
    id: 'vegetarian',
    keywords: 'vegetarian veggie meatfree meat',
    examples: [
      'Do you have vegetarian options?',
      'Is there anything without meat?',
      'Do you do veggie dishes?',
      'I do not eat meat, what is there?',
    ],
  },
  {
    id: 'gluten_free',
    keywords: 'gluten glutenfree coeliac celiac wheat gf',
    examples: [
      'Do you have gluten-free options?',
      'Is anything suitable for a coeliac?',
      'Do you have food without gluten?',
      'I am gluten intolerant, what can I eat?',
      'Is there anything wheat free?',
    ],
  },
  {
    id: 'dairy_free',
    keywords: 'dairy lactose oat soy soya almond milk',
    examples: [
      'Do you have dairy-free options?',
      'Do you have oat milk?',
      'Which milk alternatives do you have?',
      'I am lactose intolerant, what can I have?',
      'Is there non-dairy milk?',
    ],
  },
  {
    id: 'allergens',
    keywords: 'allergy allergen allergic nut peanut sesame intolerance',
    examples: [
      'Do you cater for allergies?',
      'Where can I see allergen information?',
      'Is your food nut free?',
      'I have a peanut allergy, is it safe?',
      'Does it contain nuts?',
      'Can you handle food intolerances?',
    ],
  },
  {
    id: 'halal',
    keywords: 'halal',
    examples: ['Is your food halal?', 'Do you serve halal meat?', 'Are there halal options?'],
  },
  {
    id: 'kosher',
    keywords: 'kosher',
    examples: ['Is your food kosher?', 'Do you have kosher options?'],
  },
  {
    id: 'menu',
    keywords: 'menu dishes specials serve',
    examples: [
      'Can I see the menu?',
      'What food do you serve?',
      'What is on the menu?',
      'What are the specials?',
      'Where can I find your menu?',
    ],
  },
  {
    id: 'alcohol',
    keywords: 'alcohol wine beer cocktail licensed corkage byob',
    examples: [
      'Do you serve alcohol?',
      'Can I bring my own wine?',
      'Are you licensed?',
      'Do you have beer?',
    ],
  },
  {
    id: 'takeaway',
    keywords: 'takeaway takeout',
    examples: [
      'Do you do takeaway?',
      'Can I get it to go?',
      'Can I take food out?',
      'Is takeout available?',
    ],
  },
  {
    id: 'catering',
    keywords: 'catering cater platter buffet corporate',
    examples: [
      'Do you do catering?',
      'Can you cater an event?',
      'Can you supply food for a party?',
      'Do you do office lunches?',
      'Can I order a buffet for fifty guests?',
    ],
  },
  {
    id: 'sizing',
    keywords: 'size sizing fit measurements chart',
    examples: [
      'Do you have a size guide?',
      'Which size should I order?',
      'Are your sizes true to size?',
      'How do I measure myself?',
      'Does it come up big or small?',
      'What sizes do you do?',
    ],
  },
  {
    id: 'product_care',
    keywords: 'care wash clean maintain fresh last aftercare store',
    examples: [
      'How do I care for it?',
      'How do I make it last longer?',
      'Do you have care instructions?',
      'Is it machine washable?',
      'How should I look after it?',
      'How do I keep it fresh?',
      'What is the best way to clean it?',
      'Any aftercare advice?',
      'How long will they last?',
      'How do I stop them wilting?',
      'Can I tumble dry it?',
    ],
  },
  {
    id: 'restocking',
    keywords: 'restock restocked stock soldout',
    examples: [
      'Will you restock?',
      'When will it be back in stock?',
      'It is sold out, are you getting more?',
      'Can you notify me when it is available again?',
    ],
  },
  {
    id: 'second_hand',
    keywords: 'secondhand used refurbished preowned reconditioned',
    examples: [
      'Do you sell second-hand items?',
      'Do you have refurbished ones?',
      'Are there any used ones available?',
      'Do you stock pre-owned?',
    ],
  },
  {
    id: 'sourcing',
    keywords: 'source sourced supplier local organic origin sustainable ethical',
    examples: [
      'Where do your products come from?',
      'Are your ingredients locally sourced?',
      'Who is your supplier?',
      'Is it organic?',
      'Where is it made?',
      'Are your materials sustainable?',
    ],
  },
  {
    id: 'brands',
    keywords: 'brand make manufacturer',
    examples: [
      'Which brands do you use?',
      'What products do you use?',
      'What makes do you work with?',
      'Which brands do you carry?',
    ],
  },
  {
    id: 'genuine_parts',
    keywords: 'genuine oem aftermarket parts',
    examples: [
      'Are your parts genuine?',
      'Do you use manufacturer parts?',
      'Do you fit aftermarket parts?',
      'What quality are the spare parts?',
    ],
  },
  {
    id: 'patch_test',
    keywords: 'patch skin sensitivity test',
    examples: [
      'Do I need a patch test?',
      'Is a skin test required?',
      'Do you test for allergic reactions first?',
    ],
  },
];
