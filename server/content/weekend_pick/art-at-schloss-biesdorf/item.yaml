category: exhibition
district: marzahn-hellersdorf
lat: 52.50982
lng: 13.55763
address: Alt-Biesdorf 55, 12683 Berlin
openingHours: Mo,We-Th,Sa-Su 10:00-18:00; Fr 12:00-21:00
tags: [free, indoor]
images: [villa-avenue.svg]
linkedPlaceIds: [gardens-of-the-world]
sourceName: Schloss Biesdorf
sourceUrl: https://schlossbiesdorf.de/
publishedAt: 2027-01-10
