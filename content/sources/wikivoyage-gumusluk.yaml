title: Gümüşlük (Wikivoyage, May 2024 copy)
url: https://greatartiste.com/content/wikivoyage_en_all_nopic_2024-05/A/G%C3%BCm%C3%BC%C5%9Fl%C3%BCk
retrieved: 2027-01-11
publishedYear: 2024
