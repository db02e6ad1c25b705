title: Bodrum without a car (Yerini Ayır, in Turkish)
url: https://github.com/samecityapp/yeriniayirV1/blob/cfa54b89c751497fb7baef8ed08f4b96e9010bfa/supabase/migrations/20251219114000_add_bodrum_transport_article.sql
retrieved: 2027-01-11
publishedYear: 2025
