title: 5 things to do in Yalikavak (turkishtravelblog.com)
url: https://turkishtravelblog.com/5-things-to-do-yalikavak-beach-restaurants-market/
retrieved: 2027-01-11
