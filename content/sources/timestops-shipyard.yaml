title: Ottoman Tower and Shipyard (timestopsmugla.com)
url: http://www.timestopsmugla.com/en/bodrum/history/ottoman-tower-and-shipyard
retrieved: 2027-01-11
