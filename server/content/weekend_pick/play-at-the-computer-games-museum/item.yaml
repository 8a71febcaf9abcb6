category: museum
district: friedrichshain-kreuzberg
lat: 52.51758
lng: 13.44195
address: Karl-Marx-Allee 93a, 10243 Berlin
openingHours: Mo-Su 10:00-20:00
tags: [indoor, family]
images: [karl-marx-allee.svg]
linkedPlaceIds: [karl-marx-allee]
sourceName: Computerspielemuseum
sourceUrl: https://www.computerspielemuseum.de/
publishedAt: 2027-01-10
