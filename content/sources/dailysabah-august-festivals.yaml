title: Festivals in August (dailysabah.com)
url: https://www.dailysabah.com/arts/events/festivals-in-august-experiencing-arts-in-ancient-amphitheaters
retrieved: 2027-01-11
publishedYear: 2023
