title: Are pharmacies open on public holidays? (Sabah, in Turkish)
url: https://www.sabah.com.tr/yasam/bugun-eczaneler-acik-mi-nobetci-eczaneler-hizmet-verecek-mi-iste-29-ekim-cumhuriyet-bayrami-eczanelerin-calisma-saatleri-7452961
retrieved: 2027-01-11
