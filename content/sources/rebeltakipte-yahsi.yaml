title: A holiday in Ortakent Yahşi (Rebel Takipte, in Turkish)
url: https://rebeltakipte.blogspot.com/search/label/bodrum%20tatil
retrieved: 2027-01-11
