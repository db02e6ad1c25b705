title: 2026 Kurban ve Ramazan Bayramı ne zaman?
url: https://www.yenikonya.com.tr/yasam/2026_kurban_ve_ramazan_bayrami_ne_zaman_2026_ramazan_ve_kurban_bayrami_hangi_gunlere_denk_geliyor_iste_gun_gun_tatil_takvimi-1968144
retrieved: 2027-01-11
publishedYear: 2025
