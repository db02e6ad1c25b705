title: A travel report from Bodrum (Reiseberichte Online, in German)
url: https://www.reiseberichte-online.net/bodrum-reisebericht-urlaub-in-der-tuerkei/
retrieved: 2027-01-11
