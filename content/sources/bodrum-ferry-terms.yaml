title: Terms of ticket sale (Bodrum Feribot, in Turkish)
url: https://bodrumferibot.com/satis-sozlesmesi.php
retrieved: 2027-01-11
