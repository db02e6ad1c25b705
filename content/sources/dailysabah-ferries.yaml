title: Ferry services resume between Turkey and Greece (dailysabah.com)
url: https://dailysabah.com/life/travel/expats-rejoice-ferry-services-resume-between-turkey-and-greece
retrieved: 2027-01-11
publishedYear: 2022
