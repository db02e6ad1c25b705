title: Bilet satış sözleşmesi (Bodrum Feribot)
url: https://bodrumferibot.com/satis-sozlesmesi.php
retrieved: 2027-01-11
