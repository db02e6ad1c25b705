title: 'Bodrum tatil: Ortakent Yahşi'
url: https://rebeltakipte.blogspot.com/search/label/bodrum%20tatil
retrieved: 2027-01-11
