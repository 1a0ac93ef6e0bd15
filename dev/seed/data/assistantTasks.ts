export const COMPUTER_NAME = 'Back office laptop';

export const SAMPLE_TASKS = [
  {
    description: "Send last month's sales to the accountant",
    action: 'E-mail Reports/sales-last-month.csv to accounts@example.com',
  },
  {
    description: 'Tidy the Downloads folder',
    action: 'Move 14 supplier invoices from Downloads to Documents/Invoices',
  },
  {
    description: "Print next week's rota",
    action: 'Print 2 copies of Documents/rota.pdf on the office printer',
  },
] as const;
