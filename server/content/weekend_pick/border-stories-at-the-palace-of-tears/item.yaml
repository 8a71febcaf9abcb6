category: exhibition
district: mitte
lat: 52.52091
lng: 13.38715
address: Reichstagufer 17, 10117 Berlin
openingHours: Tu-Fr 09:00-18:00; Sa-Su 10:00-18:00
tags: [free, indoor]
images: [palace-of-tears.svg]
linkedPlaceIds: [palace-of-tears]
sourceName: Tränenpalast
sourceUrl: https://www.hdg.de/traenenpalast/
publishedAt: 2027-01-10
