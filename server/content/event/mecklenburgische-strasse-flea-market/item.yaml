category: market
district: charlottenburg-wilmersdorf
lat: 52.47368
lng: 13.30132
address: Mecklenburgische Straße, Berlin
openingHours: Su 08:00-16:00
tags: [free, outdoor]
images: [vintage-clothes.svg]
sourceName: Der Mecklenburger Trödelmarkt
sourceUrl: https://www.der-mecklenburger-troedelmarkt.de
publishedAt: 2027-01-10
