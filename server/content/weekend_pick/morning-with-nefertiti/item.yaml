category: museum
district: mitte
lat: 52.52018
lng: 13.39774
address: Bodestraße 1–3, 10178 Berlin
openingHours: Tu-Su 10:00-18:00; Dec 24 off; Dec 31 off
tags: [indoor]
images: [nefertiti.svg]
linkedPlaceIds: [neues-museum, museum-island]
sourceName: Staatliche Museen zu Berlin
sourceUrl: https://www.smb.museum/museen-einrichtungen/neues-museum/
publishedAt: 2027-01-10
