title: Dalaman (DLM) vs Bodrum Milas (BJV) (airportnavi.com)
url: https://airportnavi.com/en/compare/dlm-vs-bjv
retrieved: 2027-01-11
