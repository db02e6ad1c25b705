title: Int'l ballet festival to rejuvenate Bodrum (dailysabah.com)
url: https://www.dailysabah.com/arts/performing-arts/intl-ballet-festival-to-rejuvenate-turkish-resort-town-bodrum
retrieved: 2027-01-11
publishedYear: 2022
