category: culture
subcategory: museum
district: pankow
lat: 52.54053
lng: 13.42267
address: Senefelderstraße 5/6, 10437 Berlin
openingHours: Th-Fr 14:00-18:00; Sa-Su 10:00-18:00; Dec 24-26 off
tags: [indoor, family]
images: [climbing-wall.svg]
sourceName: MACHmit! Museum für Kinder
sourceUrl: https://www.machmitmuseum.de/
publishedAt: 2027-01-10
