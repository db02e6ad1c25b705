title: 'Turkey: Holidays (P&S Travel)'
url: https://pandstravel.com/travel-tip/turkey/holidays
retrieved: 2027-01-11
