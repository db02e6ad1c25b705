title: "Bodrum American Hospital: Turkey's first 'Museum-Hospital' (vkv.org.tr)"
url: https://www.vkv.org.tr/haber_detay.aspx?hl=en&id=246
retrieved: 2027-01-11
