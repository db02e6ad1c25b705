title: Reiseziel Bodrum (Hibiskus Reisen)
url: http://hibiskus-reisen.de/reiseziel-bodrum.php
retrieved: 2027-01-11
