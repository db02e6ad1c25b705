title: Bodrum Reisebericht (reiseberichte-online.net)
url: https://www.reiseberichte-online.net/bodrum-reisebericht-urlaub-in-der-tuerkei/
retrieved: 2027-01-11
