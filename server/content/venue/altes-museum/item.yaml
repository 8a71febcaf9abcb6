category: culture
subcategory: museum
district: mitte
lat: 52.51945
lng: 13.39879
address: Am Lustgarten, 10178 Berlin
openingHours: Tu-Fr 10:00-17:00; Sa-Su,PH 10:00-18:00; Dec 24 off; Dec 31 off
tags: [indoor]
images: [museum-island.svg]
sourceName: Staatliche Museen zu Berlin
sourceUrl: https://www.smb.museum/museen-einrichtungen/altes-museum/home/
publishedAt: 2027-01-10
