import type { Faq } from '../../../contracts/inbox/models';

export const CAFE_FAQS = {
  hours: {
    question: 'What are your opening hours?',
    answer:
      "We're open from 7 am to 5 pm on weekdays, 8 am to 5 pm on Saturdays and 9 am to 4 pm on Sundays.",
  },
  address: {
    question: 'Where are you located?',
    answer: "We're at 14 Harbour Lane, opposite the ferry steps.",
  },
  parking: {
    question: 'Is there parking nearby?',
    answer: 'The Quay Street car park is two minutes away, and the first hour is free.',
  },
  booking: {
    question: 'Can I book a table?',
    answer:
      'Yes. You can book for up to 12 people on our website, and we keep half of our tables for walk-ins.',
  },
  dogs: {
    question: 'Are dogs allowed?',
    answer: 'Dogs are welcome inside and on the terrace. Water bowls are by the door.',
  },
  vegan: {
    question: 'Do you have vegan options?',
    answer:
      'Yes: a vegan breakfast, two sandwiches and a cake every day. Oat and soya milk cost nothing extra.',
  },
  glutenFree: {
    question: 'Do you have gluten-free options?',
    answer:
      'We have gluten-free bread and brownies. Our kitchen also handles flour, so please tell us about an allergy when you order.',
  },
  wifi: {
    question: 'Do you have Wi-Fi?',
    answer: "Yes, it's free. The password is on your receipt.",
  },
  payment: {
    question: 'Which payment methods do you accept?',
    answer: 'We take cash, all major cards and phone payments, with no minimum spend.',
  },
  delivery: {
    question: 'Do you deliver?',
    answer: "We don't deliver, but you can order on our website and collect in 15 minutes.",
  },
  giftCards: {
    question: 'Do you sell gift cards?',
    answer: "Yes, from £10, at the till or on our website. They're valid for a year.",
  },
  access: {
    question: 'Is the cafe wheelchair accessible?',
    answer: 'Yes. The entrance is step-free and we have an accessible toilet.',
  },
} satisfies Record<string, Omit<Faq, 'id'>>;

export const BIKE_SHOP_FAQS = {
  hours: {
    question: 'What are your opening hours?',
    answer: "We're open from 9 am to 6 pm, Tuesday to Saturday.",
  },
  service: {
    question: 'How much does a service cost?',
    answer: 'A standard service is €55, plus any parts.',
  },
} satisfies Record<string, Omit<Faq, 'id'>>;
