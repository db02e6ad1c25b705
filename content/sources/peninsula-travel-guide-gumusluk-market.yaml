title: Growth of Gümüşlük Market (bodrumpeninsulatravelguide.co.uk)
url: https://bodrumpeninsulatravelguide.co.uk/growth-gumusluk-market
retrieved: 2027-01-11
