title: Int'l ballet festival to rejuvenate Bodrum
url: https://www.dailysabah.com/arts/performing-arts/intl-ballet-festival-to-rejuvenate-turkish-resort-town-bodrum
retrieved: 2027-01-11
publishedYear: 2022
