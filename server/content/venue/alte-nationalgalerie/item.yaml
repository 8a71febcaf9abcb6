category: culture
subcategory: museum
district: mitte
lat: 52.52083
lng: 13.39832
address: Bodestraße 1–3, 10178 Berlin
openingHours: Tu-Su,PH 10:00-18:00; Dec 24 off; Dec 31 off
tags: [indoor]
images: [alte-nationalgalerie.svg]
sourceName: Staatliche Museen zu Berlin
sourceUrl: https://www.smb.museum/en/museums-institutions/alte-nationalgalerie/home/
publishedAt: 2027-01-10
