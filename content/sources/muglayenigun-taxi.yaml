title: Muğla'da taksi ücretlerine zam geldi
url: https://www.muglayenigun.com/muglada-taksi-ucretlerine-zam-geldi/
retrieved: 2027-01-11
